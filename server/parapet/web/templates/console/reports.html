{% extends "console/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Reports{% endblock %}
{% block description %}The reports of every project, drafts included.{% endblock %}

{% block content %}
{% call(report) lists.table(
  page, "Search project, type or author", ["Report", "Status", "Author", "Updated"],
  empty=("document", "No reports yet", "Reports show here as your team writes them in the app."),
) %}
  <td>{{ lists.summary([report | report_title, report.report_date and report.report_date | date] | join_parts, report.project.name, url_for(".manage_report", report_id=report.id)) }}</td>
  <td>{{ ui.report_state(report.state, report.is_being_revised) }}</td>
  <td>{{ report.author.display_name }}</td>
  <td>{{ lists.timestamp(report.updated_at) }}</td>
{% endcall %}
{% endblock %}
