{% extends "public.html" %}
{% import "macros/sign_in.html" as sign_in %}

{% block title %}Sign in{% endblock %}

{% block content %}
{{ sign_in.heading(next_path) }}
{{ sign_in.email_form(form, next_path, is_main_action=true) }}
<p class="footnote">Your organisation creates your account.</p>
{% endblock %}
