{% extends "console/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% set status_tones = {"active": "success", "on_hold": "warning", "closed": "neutral"} %}

{% block title %}Projects{% endblock %}
{% block description %}Each project is one roof, with the people who work on it.{% endblock %}
{% block action %}<a class="button primary" href="{{ url_for('.create_project') }}">{{ ui.icon("add") }}New project</a>{% endblock %}

{% block content %}
{% call(project) lists.table(
  page, "Search name or address", ["Project", "Status", "Roof", "Members"],
  empty=("building", "No projects yet", "Choose New project and add its members. It shows on their phones at once."),
) %}
  <td>{{ lists.summary(project.name, project.site_address_label, url_for(".edit_project", project_id=project.id)) }}</td>
  <td>{{ ui.badge(LABELS.projectStatus[project.status], status_tones[project.status]) }}</td>
  <td class="compact">{{ LABELS.roofType[project.roof_type] }}</td>
  <td class="compact">{{ member_counts.get(project.id, 0) | count_of("member") }}</td>
{% endcall %}
{% endblock %}
