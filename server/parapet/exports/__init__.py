"""Downloads other than PDFs: photo archives, takeoff spreadsheets and stamped photos."""
