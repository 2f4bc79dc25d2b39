{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}{{ project.name if project else "New project" }}{% endblock %}
{% block description %}{% if project and project.field_creator %}Created in the field by {{ project.field_creator.display_name }} · {{ lists.timestamp(project.created_at) }}{% endif %}{% endblock %}
{% block action %}{% if project %}<a class="button" href="/p/{{ project.id }}">{{ ui.icon("building") }}View project</a>{% endif %}{% endblock %}

{% block content %}
{% if originals %}
<section class="card padded stack">
  <div class="row spread"><h2>Is this the same roof?</h2>{{ ui.badge("Likely duplicate", "warning") }}</div>
  {% for original in originals[:5] %}
  <p><a href="{{ url_for('.edit_project', project_id=original.id) }}">{{ original.name }}</a> <span class="secondary">{{ "· " ~ original.site_address_label if original.site_address_label }}</span></p>
  {% endfor %}
  <p class="secondary">It has the same name or address, or is very close. If it's the same roof, set the project that you don't need to Closed. Its photos and reports stay.</p>
  {% call forms.post(url_for(".dismiss_duplicate", project_id=project.id), class="row") %}<button class="button">Not a duplicate</button>{% endcall %}
</section>
{% endif %}
{% call forms.post() %}
  {{ form.idempotency_key }}{{ form.shown_values }}
  {{ forms.error_summary(form) }}
  <div class="columns">
    <div class="card padded stack">
      {{ forms.field(form.name, autofocus=not project, autocomplete="off") }}
      {{ forms.field(form.customer_name, autocomplete="off", list="customer-names") }}
      <datalist id="customer-names">{% for name in customer_names %}<option value="{{ name }}">{% endfor %}</datalist>
      {{ forms.field(form.site_address_label, autocomplete="off") }}
      {{ forms.field(form.coordinates, autocomplete="off") }}
      <div class="field-row">{{ forms.field(form.roof_type) }}{{ forms.field(form.status) }}</div>
      {{ forms.field(form.time_zone, data_defaults_to_browser=not form.time_zone.data) }}
      <div class="field-row">{{ forms.field(form.contact_name, autocomplete="off") }}{{ forms.field(form.contact_phone, autocomplete="off") }}</div>
      {{ forms.field(form.access_notes, rows=3) }}
    </div>
    <div class="card padded">
      {% call(index) forms.choices(form.member_ids, filter_label="Find a user") %}
        {% set user = form.users[index] %}
        {{ ["Disabled" if user.status == "disabled" else LABELS.role[user.role], user.has_access_to_all_projects and "Has all projects", user.email] | join_parts }}
      {% endcall %}
    </div>
  </div>
  {{ forms.actions("Save changes" if project else "Create project", url_for(".list_projects")) }}
{% endcall %}
{% if report_types_by_viewer %}
<section class="card" id="viewers">
  <div class="card-section">
    <h2>What viewers read</h2>
    <p class="secondary">A viewer gets only the submitted reports of these types, with their photos, comments and updates.</p>
  </div>
  {% for viewer, report_types in report_types_by_viewer.items() %}
  {% call forms.post(url_for(".save_viewer_types", project_id=project.id), class="card-section row wrap spread") %}
    {{ lists.summary(viewer.name, viewer.email) }}
    <div class="row wrap" role="group" aria-label="Reports for {{ viewer.name }}">
      {% for report_type, label in LABELS.reportType.items() %}
      <label class="choice inline"><input type="checkbox" name="report_types" value="{{ report_type }}"{{ " checked" if report_type in report_types }}>{{ label }}</label>
      {% endfor %}
      <button class="button" name="viewer_id" value="{{ viewer.id }}" aria-label="Update {{ viewer.name }}">Update</button>
    </div>
  {% endcall %}
  {% endfor %}
</section>
{% endif %}
{% endblock %}
