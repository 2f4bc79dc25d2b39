// Ignores the second click of a double click on any form that changes something.

// A navigation can be cancelled without an event, so the form must unlock by itself.
const LOCK_DURATION_MS = 2000;

let lastSubmission = null;

document.addEventListener("submit", (event) => {
  const { target: form, submitter, timeStamp } = event;
  if (form.method !== "post") return;
  const isRepeat =
    lastSubmission?.submitter === submitter &&
    timeStamp - lastSubmission.timeStamp < LOCK_DURATION_MS;
  if (isRepeat) event.preventDefault();
  else lastSubmission = { submitter, timeStamp };
});

window.addEventListener("pageshow", () => (lastSubmission = null));
