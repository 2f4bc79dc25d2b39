{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Problem report{% endblock %}
{% block description %}{{ problem.user.display_name }} · {{ lists.timestamp(problem.created_at) }}{% endblock %}

{% block action %}
{% call forms.post() %}
  {% if problem.resolved_at %}
  <button class="button">Mark as open</button>
  {% else %}
  <button class="button primary" name="resolve">{{ ui.icon("check") }}Mark as resolved</button>
  {% endif %}
{% endcall %}
{% endblock %}

{% block content %}
{% set device = problem.device_info %}
<div class="columns">
  <div class="card">
    <section class="card-section stack tight"><h2>What happened</h2><p class="multiline">{{ problem.text }}</p></section>
    <section class="card-section stack tight">
      <h2>Details</h2>
      {{ ui.facts([
        ("E-mail", problem.user.email),
        ("Phone", device.model),
        ("System", [device.os, device.os_version] | select | join(" ")),
        ("App version", problem.app_version),
        ("Build", device.build_number),
        ("Screen", device.screen_name),
      ]) }}
    </section>
    {% if device.error_details %}
    <section class="card-section stack tight"><h2>Error</h2><samp class="multiline small">{{ device.error_details }}</samp></section>
    {% endif %}
    {% if error_log %}
    <section class="card-section stack">
      <h2>Recent errors on this phone</h2>
      {% for entry in error_log %}
      <div>
        <p><strong>{{ entry.operation | capitalize }}</strong>{% if entry.count > 1 %} · {{ entry.count }} times{% endif %}</p>
        <p>{{ lists.timestamp(entry.occurred_at) }}</p>
        <samp class="multiline small">{{ [entry.error_type, entry.stack] | select | join("\n") }}</samp>
      </div>
      {% endfor %}
    </section>
    {% endif %}
  </div>
  <section class="card padded stack">
    <h2>Screenshot</h2>
    {% if screenshot %}
    <img class="screenshot" src="{{ url_for('web.files.download_image', media_id=screenshot.id, size='preview') }}" alt="The screen where the problem happened">
    {% else %}
    <p class="secondary">{{ "It's still uploading from the phone." if problem.screenshot_key else "None was attached." }}</p>
    {% endif %}
  </section>
</div>
{% endblock %}
