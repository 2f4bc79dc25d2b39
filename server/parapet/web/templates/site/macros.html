{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% from "report_link/photos.html" import photo_figure, viewer_dialog %}

{% macro heading(title, project=none, subtitle="") %}
<header class="site-heading">
  <div>
    {% if project %}<a class="report-project" href="/p/{{ project.id }}">{{ project.name }}</a>{% endif %}
    <h1>{{ title }}</h1>
    {% if subtitle %}<p class="secondary">{{ subtitle }}</p>{% endif %}
  </div>
  {% if caller %}{{ caller() }}{% endif %}
</header>
{% endmacro %}

{% macro report_summary(listed, subtitle) %}
{% set report = listed.report %}
{% set day = get_report_date(report.report_type, listed.record, report.project.time_zone) %}
{{ lists.summary([get_report_title(report.report_type, listed.record), day | date] | join_parts, subtitle, "/r/%s" % report.id) }}
{% endmacro %}

{% macro photo_grid(photos) %}
<div class="photos photo-grid">{% for photo in photos %}{{ photo_figure(photo, none) }}{% endfor %}</div>
{{ viewer_dialog() }}
<script type="module" src="{{ url_for('web.static', filename='photo-viewer.js') }}"></script>
{% endmacro %}
