{% extends "site/layout.html" %}
{% import "macros/ui.html" as ui %}
{% import "report_link/blocks.html" as blocks %}
{% import "site/macros.html" as site %}
{% from "report_link/macros.html" import units_switch %}
{% from "report_link/plan.html" import plan_figure %}
{% set page_stylesheets = ["site-lists.css"] %}

{% macro defect_list(entries) %}
<ul class="card link-list">
  {% for entry in entries %}
  <li id="{{ entry.pin.anchor }}">
    {{ blocks.pin_disc(entry.pin) }}
    <div><a class="row-link" href="{{ entry.link }}">{{ entry.title }}</a><p class="secondary small">{{ ui.wrapped_parts(entry.details) }}</p></div>
    {{ ui.badge(entry.badge.text, entry.badge.tone) }}
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% block title %}{{ project.name }}{% endblock %}

{% block content %}
{% call site.heading(project.name, subtitle=[project.site_address_label, project.customer_name, project.status != "active" and LABELS.projectStatus[project.status]] | join_parts) %}
{{ units_switch(request.path, units) }}
{% if has_capability(g.user, "writeRecords") %}<a class="button" href="{{ url_for('web.site.daily_export.export_daily_reports', project_id=project.id) }}">{{ ui.icon("download") }}Export daily reports</a>{% endif %}
{% if has_capability(g.user, "administer") %}<a class="button" href="{{ url_for('web.console.projects.edit_project', project_id=project.id) }}">Edit</a>{% endif %}
{% endcall %}
{{ blocks.figure_list(figures, "key-figures site-figures") }}
<div class="report-columns">
  <div class="report-main">
    <section class="report-section stack">
      <h2>Open defects</h2>
      {% if open_entries %}{{ defect_list(open_entries) }}
      {% else %}<p class="card padded secondary">{{ "No defects are open on this roof." if overview.inspection_id else "Defects show here with the first inspection." if overview.are_inspections_readable else "This roof's inspections aren't shared with you." }}</p>{% endif %}
      {% if closed_entries %}
      <details><summary class="secondary">{{ closed_entries | length | number }} repaired or gone</summary>{{ defect_list(closed_entries) }}</details>
      {% endif %}
    </section>
    {% if section_blocks %}
    <section class="report-section stack"><h2>Roof sections</h2>{{ blocks.render_blocks(section_blocks, none) }}</section>
    {% endif %}
    <section class="report-section stack project-photos">
      <div class="row spread"><h2>Photos</h2>{% if photos %}<a class="more-link" href="{{ url_for('.list_photos', project_id=project.id) }}">All photos</a>{% endif %}</div>
      {% if photos %}{{ site.photo_grid(photos) }}{% else %}<p class="card padded secondary">No photos yet.</p>{% endif %}
    </section>
  </div>
  <aside class="report-aside project-aside">
    {% if plan %}<section class="report-section stack opening"><h2>Roof plan</h2>{{ plan_figure(plan, units) }}</section>{% endif %}
    <section class="report-section stack">
      <div class="row spread"><h2>Reports</h2>{% if reports %}<a class="more-link" href="{{ url_for('web.site.reports.list_reports', project=project.id) }}">All reports</a>{% endif %}</div>
      {% if reports %}
      <ul class="card link-list">
        {% for listed in reports %}
        <li>{{ site.report_summary(listed, listed.report.author.display_name) }}{% if listed.report.state == "draft" %}{{ ui.report_state("draft", listed.report.is_being_revised) }}{% endif %}</li>
        {% endfor %}
      </ul>
      {% else %}<p class="card padded secondary">No reports yet.</p>{% endif %}
    </section>
  </aside>
</div>
{% endblock %}
