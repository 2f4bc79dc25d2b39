{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}{{ project.name if project else "New project" }}{% endblock %}

{% block content %}
{% call forms.post() %}
  {{ form.idempotency_key }}
  <div class="columns">
    <div class="card padded stack">
      {{ forms.field(form.name, autofocus=not project, autocomplete="off") }}
      {{ forms.field(form.site_address_label, autocomplete="off") }}
      {{ forms.field(form.coordinates, autocomplete="off") }}
      <div class="field-row">{{ forms.field(form.roof_type) }}{{ forms.field(form.status) }}</div>
      {{ forms.field(form.time_zone, data_defaults_to_browser=not form.time_zone.data) }}
    </div>
    <div class="card padded">
      {% call(index) forms.choices(form.member_ids, filter_label="Find a user") %}
        {% set user = form.users[index] %}
        {{ ["Disabled" if user.status == "disabled" else LABELS.role[user.role], user.email] | join_parts }}
      {% endcall %}
    </div>
  </div>
  {{ forms.actions("Save changes" if project else "Create project", url_for(".list_projects")) }}
{% endcall %}
{% endblock %}
