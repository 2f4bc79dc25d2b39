{% extends "site/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% import "site/macros.html" as site %}
{% set page_stylesheets = ["site-lists.css"] %}

{% block title %}Photos · {{ project.name }}{% endblock %}

{% block content %}
{{ site.heading("Photos", project) }}
{% if photos %}{{ site.photo_grid(photos) }}
{% else %}<div class="card">{{ ui.empty_state("building", "No photos here", "Photos of this roof show here, newest first.") }}</div>{% endif %}
{% if page.number > 1 or page.has_next %}{{ lists.pager(page) }}{% endif %}
{% endblock %}
