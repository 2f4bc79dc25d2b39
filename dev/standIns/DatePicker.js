import { createPortal } from "react-dom";
import "./systemUi.css";

function showDialog(dialog) {
  dialog?.showModal();
}

export default function DatePicker({ value, maximumDate, onChange, onClose }) {
  function handleSubmit(event) {
    event.preventDefault();
    onChange(event.target.elements.date.value);
    onClose();
  }

  return createPortal(
    <dialog
      ref={showDialog}
      className="system-dialog"
      aria-label="Choose a date"
      onClose={() => onClose()}
    >
      <p>Choose a date</p>
      <form onSubmit={handleSubmit}>
        <input
          type="date"
          name="date"
          aria-label="Date"
          defaultValue={value}
          max={maximumDate}
          required
        />
        <button>OK</button>
        <button type="button" onClick={() => onClose()}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
