{% extends "site/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% import "site/macros.html" as site %}

{% block title %}Export daily reports{% endblock %}

{% block content %}
{{ site.heading("Export daily reports", project) }}
<form class="card padded stack site-form" novalidate>
  <p class="secondary">An Excel workbook with hours by trade, materials, delays by cause and each day's lines. Drafts are left out.</p>
  <div class="field-row">{{ forms.field(form.start) }}{{ forms.field(form.end) }}</div>
  <button class="button primary">{{ ui.icon("download") }}Download XLSX</button>
</form>
{% endblock %}
