{% extends "public.html" %}
{% import "macros/forms.html" as forms %}

{% block title %}Check your e-mail{% endblock %}

{% block content %}
{% set email_step_url = url_for(".enter_email", next=next_path) %}
<h1 class="title">Check your e-mail</h1>
<p class="secondary">We sent a code to <strong>{{ email }}</strong>.</p>
{% call forms.post() %}
  {{ forms.field(form.code) }}
  <button class="button primary">Sign in</button>
{% endcall %}
{% call forms.post(email_step_url, class="button-group") %}
  <input type="hidden" name="email" value="{{ email }}">
  <button class="button plain" name="resend">Send a new code</button>
  <a class="button plain" href="{{ email_step_url }}">Change e-mail</a>
{% endcall %}
{% endblock %}
