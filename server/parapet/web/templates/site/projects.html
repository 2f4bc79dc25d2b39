{% extends "site/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% import "site/macros.html" as site %}
{% from "report_link/blocks.html" import figure_list %}
{% set page_stylesheets = ["lists.css", "site-lists.css"] %}

{% block title %}Projects{% endblock %}

{% block content %}
{% call site.heading("Projects") %}
{% if page.items %}<a class="button" href="{{ url_for('.download_projects', search=page.search_text or none, sort=sort, order=order) }}">{{ ui.icon("download") }}Download list</a>{% endif %}
{% endcall %}
{% if page.items or page.is_narrowed %}
{{ figure_list(figures, "key-figures site-figures") }}
<form class="search project-search" role="search">
  {{ ui.icon("search") }}
  <input class="input" type="search" name="search" value="{{ page.search_text }}" placeholder="Search name, address or customer" aria-label="Search name, address or customer">
  <input type="hidden" name="sort" value="{{ sort }}">
  <input type="hidden" name="order" value="{{ order }}">
</form>
{% endif %}
<section class="card list">
  {% if page.items %}
  <table class="project-table">
    <thead>
      <tr>
        {% for key, column in columns.items() %}
        {% set next_order = column.first_order if key != sort else "asc" if order == "desc" else "desc" %}
        <th scope="col"{% if key == sort %} aria-sort="{{ order }}ending"{% endif %}><a href="{{ page.get_url(sort=key, order=next_order) }}">{{ column.heading }}</a></th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for project in page.items %}
      {% set card = cards[project.id] %}
      <tr>
        <td>
          <div class="row">
            <span class="thumbnail">
              {% if card.coverPhotoId %}<img src="{{ url_for('web.files.download_image', media_id=card.coverPhotoId, size='thumbnail') }}" class="rotation-{{ card.coverRotationDeg }}" loading="lazy" alt="">{% else %}{{ ui.icon("building") }}{% endif %}
            </span>
            {{ lists.summary(project.name, [project.site_address_label or project.customer_name, project.status != "active" and LABELS.projectStatus[project.status]] | join_parts, "/p/%s" % project.id) }}
          </div>
        </td>
        {% set badge = build_condition_badge(project.condition) %}
        <td>{{ ui.badge(badge.text, badge.tone) if project.are_inspections_readable }}</td>
        <td>
          {% for severity, count in project.open_counts.items() if count %}
          <span class="badge tone-{{ severity }}">{% if severity == "high" %}{{ ui.icon("alert") }}{% endif %}{{ count | number }} {{ severity }}</span>
          {% else %}<span class="secondary" data-prefix="Open defects: ">{{ "None" if project.inspection_id else "—" }}</span>{% endfor %}
        </td>
        <td class="compact">{% if project.inspection_date %}<span data-prefix="Inspected ">{{ project.inspection_date | date }}</span>{% else %}<span class="secondary">{{ "No inspection" if project.are_inspections_readable else "Inspections not shared" }}</span>{% endif %}</td>
        <td class="compact">{% if project.id in areas %}{{ areas[project.id] }}{% else %}<span class="secondary" data-prefix="Roof: ">Not drawn</span>{% endif %}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% if page.number > 1 or page.has_next %}{{ lists.pager(page) }}{% endif %}
  {% elif page.is_narrowed %}
  {{ lists.no_matches() }}
  {% elif has_capability(g.user, "administer") %}
  {% call ui.empty_state("building", "No projects yet", "Add your first roof, or import a spreadsheet of them.") %}<a class="button primary" href="/console/projects">Open the console</a>{% endcall %}
  {% else %}
  {{ ui.empty_state("building", "No projects yet", "Ask %s to add you to a project. It will show here." % g.user.org.name) }}
  {% endif %}
</section>
{% endblock %}
