// The full-screen viewer of a page's photos.

const MIN_SWIPE_DISTANCE = 60;
const STEPS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

const main = document.querySelector("main");
const viewer = document.querySelector(".viewer");
const stage = viewer.querySelector(".viewer-stage");
const figures = [...main.querySelectorAll(".photo")];
let shownIndex = 0;

function showPhoto(index) {
  if (!figures[index]) return;
  shownIndex = index;
  const figure = figures[index].cloneNode(true);
  const frame = figure.querySelector(".photo-frame");
  const downloadLink = viewer.querySelector(".viewer-download");
  downloadLink.hidden = !frame.href;
  if (frame.href) {
    const image = frame.querySelector("img");
    downloadLink.href = frame.href;
    downloadLink.download = `${image.alt}.jpg`;
    image.src = frame.dataset.previewUrl;
    frame.removeAttribute("href");
  }
  stage.replaceChildren(figure);
  viewer.querySelector(".viewer-position").textContent = `${index + 1} of ${figures.length}`;
  for (const button of viewer.querySelectorAll("[data-step]")) {
    button.ariaDisabled = String(!figures[index + Number(button.dataset.step)]);
  }
  if (!viewer.open) viewer.showModal();
}

export function showPhotoById(photoId) {
  showPhoto(figures.findIndex(({ dataset }) => dataset.photoId === photoId));
}

function handlePageClick(event) {
  const link = event.target.closest("a.photo-frame, a[data-opens-photo]");
  if (!link || event.ctrlKey || event.metaKey || event.shiftKey) return;
  event.preventDefault();
  if (link.dataset.opensPhoto) showPhotoById(link.dataset.opensPhoto);
  else showPhoto(figures.indexOf(link.closest(".photo")));
}

function setUpViewer() {
  main.addEventListener("click", handlePageClick);
  viewer.addEventListener("click", ({ target }) => {
    const button = target.closest("[data-step]");
    if (button) showPhoto(shownIndex + Number(button.dataset.step));
    if (target.closest("[data-closes-viewer]")) viewer.close();
  });
  viewer.addEventListener("keydown", ({ key }) => {
    if (key in STEPS_BY_KEY) showPhoto(shownIndex + STEPS_BY_KEY[key]);
  });
  viewer.addEventListener("close", () => figures[shownIndex].scrollIntoView({ block: "nearest" }));

  let swipeStartX = 0;
  stage.addEventListener("pointerdown", ({ clientX }) => (swipeStartX = clientX));
  stage.addEventListener("pointerup", ({ clientX, pointerType }) => {
    const distance = swipeStartX - clientX;
    if (pointerType === "touch" && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
      showPhoto(shownIndex + Math.sign(distance));
    }
  });
}

setUpViewer();
