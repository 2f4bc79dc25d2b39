import "./systemUi.css";

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a prompt of the simulated operating system, and resolves with the chosen label's key. */
export function showSystemDialog(title, labelsByResult) {
  const buttons = Object.entries(labelsByResult).map(([value, label]) =>
    createElement("button", { value }, label),
  );
  const dialog = createElement(
    "dialog",
    { className: "system-dialog", ariaLabel: title, closedBy: "none" },
    createElement("p", {}, title),
    createElement("form", { method: "dialog" }, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function showSystemNotice(text) {
  const notice = createElement("div", { className: "system-notice" });
  // Drawn as generated content, so that a search of the page's text finds only the app's.
  notice.dataset.text = text;
  notice.addEventListener("animationend", () => notice.remove());
  document.body.append(notice);
}
