{% extends "public.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/sign_in.html" as sign_in %}

{% block title %}Sign in{% endblock %}

{% block content %}
{{ sign_in.heading(next_path) }}
{% call forms.post() %}
  {{ forms.field(form.email, autofocus=not form.email.data) }}
  {{ forms.field(form.password, autofocus=form.email.data != "") }}
  <button class="button primary">Sign in</button>
  <button class="button" formaction="{{ url_for('.enter_email', next=next_path) }}">E-mail me a code</button>
{% endcall %}
{% endblock %}
