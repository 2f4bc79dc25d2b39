{% extends "console/layout.html" %}
{% import "macros/lists.html" as lists %}

{% block title %}Activity log{% endblock %}
{% block description %}Every change that an admin made, newest first.{% endblock %}

{% block content %}
{% call(entry) lists.table(
  page, "Search action, user or project", ["Action", "By", "When"],
  empty=("time", "No activity yet", "Changes to users, projects, credits and reports show here."),
) %}
  <td>{{ lists.summary(describe_action(entry), none, entry.report_id and url_for("web.console.reports.manage_report", report_id=entry.report_id)) }}</td>
  <td>{{ entry.actor.display_name if entry.actor else "Server operator" }}</td>
  <td>{{ lists.timestamp(entry.created_at) }}</td>
{% endcall %}
{% endblock %}
