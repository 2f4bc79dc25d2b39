{% extends "public.html" %}
{% import "macros/sign_in.html" as sign_in %}
{% import "macros/ui.html" as ui %}
{% import "report_link/macros.html" as parts %}

{% block title %}Roof report{% endblock %}

{% block head %}
<meta property="og:site_name" content="Parapet">
<meta property="og:title" content="Roof report">
<meta property="og:description" content="Open this link in Parapet, or sign in to read it.">
<meta property="og:image" content="{{ config.PUBLIC_URL }}{{ url_for('web.assets.static', filename='logo.png') }}">
{% endblock %}

{% block hero %}{{ parts.qr_figure(qr_code) }}{% endblock %}

{% block panel_class %}link-sign-in{% endblock %}

{% block content %}
<h1 class="title">Open this roof report</h1>
{{ parts.open_in_app(link, "primary") }}
{{ ui.store_links() }}
<h2 class="divider">or sign in to read it here</h2>
{{ sign_in.email_form(form, link.path, is_main_action=false) }}
{% endblock %}
