{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block title %}Import {{ import_type.noun }}s{% endblock %}
{% block description %}You'll see what each row does before anything is saved or sent.{% endblock %}

{% block content %}
<div class="columns even">
  {% call forms.post(class="card padded stack", enctype="multipart/form-data") %}
    {{ forms.field(form.file, accept=".csv,.tsv,.txt,.xlsx") }}
    {% if form.time_zone %}{{ forms.field(form.time_zone, data_defaults_to_browser=not form.time_zone.data) }}{% endif %}
    <p class="secondary">{{ import_type.matching_hint }} An empty cell keeps what's there.</p>
    <div class="page-actions row"><button class="button primary">Preview import</button></div>
  {% endcall %}
  <section class="card padded stack">
    <h2>Template</h2>
    <div class="page-actions row">
      {% for extension in ["xlsx", "csv"] %}
      <a class="button" href="{{ url_for('.download_template', extension=extension) }}" aria-label="Download the {{ extension | upper }} template">{{ ui.icon("download") }}{{ extension | upper }}</a>
      {% endfor %}
    </div>
    <p class="secondary">Your own list works too, with these headings in any order.</p>
    <dl class="facts">
      {% for column in import_type.columns if column.hint %}<dt>{{ column.label }}</dt><dd>{{ column.hint }}</dd>{% endfor %}
    </dl>
  </section>
</div>
{% endblock %}
