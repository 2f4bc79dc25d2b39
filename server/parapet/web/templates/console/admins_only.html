{% extends "site/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

{% block title %}Admins only{% endblock %}

{% block content %}
{% call ui.empty_state("lock", "This page needs an admin", "You're signed in as %s, and can read your projects and reports here." % user.email, heading="h1") %}
  <a class="button primary" href="/">Go to your projects</a>
  {{ forms.sign_out("Use another account", "/console") }}
{% endcall %}
{% endblock %}
