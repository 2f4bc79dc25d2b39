{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Settings{% endblock %}
{% block description %}These apply to everyone in {{ g.admin.org.name }}.{% endblock %}

{% block content %}
<div class="columns">
  {% call forms.post(class="card padded stack") %}
    {{ form.shown_values }}
    {{ forms.field(form.default_time_zone) }}
    <div class="row"><button class="button primary">Save changes</button></div>
  {% endcall %}
</div>
{% endblock %}
