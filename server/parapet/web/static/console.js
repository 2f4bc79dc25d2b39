// Progressive enhancements. Every console page also works without this script.

// prettier-ignore
const PLAIN_LETTERS = { ł: "l", ø: "o", đ: "d", ð: "d", ħ: "h", ı: "i", ß: "ss", æ: "ae", œ: "oe", þ: "th" };

function localizeTimestamps() {
  const format = new Intl.DateTimeFormat("en-US", { dateStyle: "medium", timeStyle: "short" });
  for (const element of document.querySelectorAll("time")) {
    element.title = element.textContent;
    element.textContent = format.format(new Date(element.dateTime));
  }
}

function selectBrowserTimeZone(select) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const option = Array.from(select.options).find(({ value }) => value === timeZone);
  if (option) option.selected = true;
}

function foldText(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\p{Mark}'‘’ʼʻ`´.]/gu, "")
    .replace(/./g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

function enableChoiceFilter(input) {
  const choices = input.closest("fieldset").querySelectorAll(".choice");
  input.hidden = false;
  input.addEventListener("input", () => {
    const words = foldText(input.value).split(/[\s,;<>\p{Dash}]+/u);
    for (const choice of choices) {
      const text = foldText(choice.textContent).replace(/\p{Dash}/gu, "");
      choice.hidden = !words.every((word) => text.includes(word));
    }
  });
  input.addEventListener("keydown", (event) => {
    // Enter would submit the surrounding form.
    if (event.key === "Enter") event.preventDefault();
  });
}

function submitOnChange(select) {
  select.addEventListener("change", () => select.form.requestSubmit());
}

localizeTimestamps();
document.querySelectorAll("[data-submits-form]").forEach(submitOnChange);
document.querySelectorAll("[data-defaults-to-browser]").forEach(selectBrowserTimeZone);
document.querySelectorAll("[data-filters-choices]").forEach(enableChoiceFilter);
