"""Wording, numbers and geometry shared by PDFs, exports and web pages."""
