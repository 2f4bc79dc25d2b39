{% extends "site/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% import "site/macros.html" as site %}
{% set page_stylesheets = ["lists.css", "site-lists.css"] %}

{% block title %}Reports{% endblock %}

{% block content %}
{{ site.heading("Reports", project) }}
{% set project_input %}{% if project %}<input type="hidden" name="project" value="{{ project.id }}">{% endif %}{% endset %}
{% call(listed) lists.table(
  page, "Search project, type or author", ["Report", "Status", "Author"], search_controls=project_input,
  empty=("document", "No reports yet", "Each report shows here once it's submitted."),
) %}
  <td>{{ site.report_summary(listed, listed.report.project.name) }}</td>
  <td>{{ ui.report_state(listed.report.state, listed.report.is_being_revised) }}</td>
  <td>{{ listed.report.author.display_name }}</td>
{% endcall %}
{% endblock %}
