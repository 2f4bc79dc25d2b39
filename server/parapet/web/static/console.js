// Progressive enhancements. Every console page also works without this script.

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
    .replace(/[\p{Mark}'‘’]/gu, "")
    .toLowerCase();
}

function enableChoiceFilter(input) {
  const choices = input.closest("fieldset").querySelectorAll(".choice");
  input.hidden = false;
  input.addEventListener("input", () => {
    const words = foldText(input.value).split(/\s+/);
    for (const choice of choices) {
      const text = foldText(choice.textContent);
      choice.hidden = !words.every((word) => text.includes(word));
    }
  });
  input.addEventListener("keydown", (event) => {
    // Enter would submit the surrounding form.
    if (event.key === "Enter") event.preventDefault();
  });
}

localizeTimestamps();
document.querySelectorAll("[data-defaults-to-browser]").forEach(selectBrowserTimeZone);
document.querySelectorAll("[data-filters-choices]").forEach(enableChoiceFilter);
