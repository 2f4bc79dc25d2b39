"""The roof plan: its geometry, its wording and its drawing."""
