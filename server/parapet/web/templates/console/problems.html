{% extends "console/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Problem reports{% endblock %}
{% block description %}What your team reported from the field.{% endblock %}

{% block content %}
{% call(problem) lists.table(
  page, "Search text, user or phone", ["Problem", "Status", "Received"],
  empty=("flag", "No problems reported", "When someone uses Report a problem in the app, it shows here."),
) %}
  <td>{{ lists.summary(problem.text | truncate(90, end="…"), [problem.user.display_name, problem.device_info.get("model")] | join_parts, url_for(".show_problem", problem_id=problem.id)) }}</td>
  <td>{{ ui.badge("Resolved", "success") if problem.resolved_at else ui.badge("Open", "warning") }}</td>
  <td>{{ lists.timestamp(problem.created_at) }}</td>
{% endcall %}
{% endblock %}
