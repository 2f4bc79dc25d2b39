{% extends "console/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% set status_tones = {"active": "success", "on_hold": "warning", "closed": "neutral"} %}

{% block title %}Projects{% endblock %}
{% block description %}Each project is one roof, with the people who work on it.{% endblock %}
{% block action %}
<div class="page-actions row">
  <a class="button" href="{{ url_for('.preview_import') }}">{{ ui.icon("upload") }}Import</a>
  <a class="button primary" href="{{ url_for('.create_project') }}">{{ ui.icon("add") }}New project</a>
</div>
{% endblock %}

{% block content %}
{% set customer_select %}
{% if customer_names %}
<select class="input" name="customer" aria-label="Customer" data-submits-form>
  <option value="">All customers</option>
  {% for name in customer_names %}<option {% if name == page.other_parameters.customer %}selected{% endif %} value="{{ name }}">{{ name }}</option>{% endfor %}
</select>
{% endif %}
{% endset %}
{% call(project) lists.table(
  page, "Search projects", ["Project", "Status", "Roof", "Members"], search_controls=customer_select,
  empty=("building", "No projects yet", "Choose New project, or import a spreadsheet. Members see their projects at once."),
) %}
  <td>{{ lists.summary(project.name, [project.customer_name, project.site_address_label] | join_parts, url_for(".edit_project", project_id=project.id)) }}</td>
  <td>{{ ui.badge(LABELS.projectStatus[project.status], status_tones[project.status]) }}{% if project.id in duplicate_ids %} {{ ui.badge("Likely duplicate", "warning") }}{% endif %}</td>
  <td class="compact">{{ LABELS.roofType[project.roof_type] }}</td>
  <td class="compact">{{ member_counts.get(project.id, 0) | count_of("member") }}</td>
{% endcall %}
{% endblock %}
