{% extends "public.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Confirm deletion{% endblock %}

{% block content %}
<h1 class="title">Confirm deletion</h1>
<p class="secondary">Enter the code we sent to <strong>{{ email }}</strong>. This can't be undone.</p>
{% call forms.post() %}
  {{ forms.field(form.code) }}
  <button class="button danger">Delete my account</button>
{% endcall %}
<a class="button plain" href="{{ url_for('.request_deletion') }}">Go back</a>
{% endblock %}
