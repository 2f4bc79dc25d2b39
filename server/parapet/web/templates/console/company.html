{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block title %}Company{% endblock %}
{% block description %}Your customers see this on PDFs, pages and e-mails.{% endblock %}

{% block content %}
{{ forms.error_summary(form) }}
<div class="columns">
  {% call forms.post(class="card padded stack", enctype="multipart/form-data") %}
    {{ form.shown_values }}
    {{ forms.field(form.logo_file, accept="image/png,image/jpeg,image/webp,image/avif") }}
    {% if org.logo_sha256 %}{{ forms.checkbox(form.removes_logo) }}{% endif %}
    <div class="field-row">{{ forms.field(form.phone) }}{{ forms.field(form.email) }}</div>
    {{ forms.field(form.address) }}
    <div class="field-row">{{ forms.field(form.website) }}{{ forms.field(form.licence_number) }}</div>
    {{ forms.field(form.report_disclaimer, rows=5) }}
    <div class="row"><button class="button primary">Save changes</button></div>
  {% endcall %}
  <section class="card">
    <h2 class="card-section">What they see now</h2>
    <div class="card-section stack">
      <div class="row wrap">{{ ui.company_logo(org) }}<strong>{{ org.name }}</strong></div>
      {{ ui.company_details(org) }}
    </div>
  </section>
</div>
{% endblock %}
