{# The frame of every signed-in page outside the console. #}
{% extends "base.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% set layout_stylesheets = ["public.css", "site.css", "report.css", "report-blocks.css", "report-photos.css", "report-plan.css"] + page_stylesheets | default([]) %}
{% set reader = get_signed_in_user() %}

{% block site_name %}{{ reader.org.name }}{% endblock %}

{% block body %}
{% set is_in_reports = request.blueprint in ("web.site.reports", "web.report_link") %}
<header class="site-header">
  <div>
    <a class="site-brand" href="/">{{ ui.company_logo(reader.org) }}<span>{{ reader.org.name }}</span></a>
    <nav class="site-navigation" aria-label="Site">
      <a href="/"{% if request.path == "/" or request.path.startswith("/p/") %} aria-current="page"{% endif %}>Projects</a>
      <a href="{{ url_for('web.site.reports.list_reports') }}"{% if is_in_reports %} aria-current="page"{% endif %}>Reports</a>
      {% if has_capability(reader, "administer") %}<a href="/console">Console</a>{% endif %}
    </nav>
    <button class="account-button" popovertarget="account-menu" aria-label="Account of {{ reader.name }}"><span>{{ reader.name }}</span><span class="avatar">{{ reader.name | initials }}</span></button>
    <div class="account-menu card" id="account-menu" popover>
      <p class="small"><strong>{{ reader.name }}</strong><br><span class="secondary">{{ reader.email }}</span></p>
      <a class="button plain" href="{{ url_for('web.site.notification_settings.edit_notifications') }}">{{ ui.icon("settings") }}Notifications</a>
      {{ forms.sign_out("Sign out", link.path if link is defined else none, icon_name="sign-out") }}
    </div>
  </div>
</header>
{% block main %}
<main class="site-main stack">
  {{ ui.flashed_messages() }}
  {% block content %}{% endblock %}
</main>
{% endblock %}
{% if list_contact_lines(reader.org) or reader.org.report_disclaimer %}
<footer class="site-footer stack tight"><strong class="small">{{ reader.org.name }}</strong> {{ ui.company_details(reader.org) }}</footer>
{% endif %}
{% endblock %}
