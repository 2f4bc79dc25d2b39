{% extends "base.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}
{% set layout_stylesheets = ["console.css", "lists.css"] %}
{% set sections = [
  ("projects", "list_projects", "building", "Projects"),
  ("reports", "list_reports", "document", "Reports"),
  ("users", "list_users", "people", "Users"),
  ("credits", "manage_credits", "sparkles", "Credits"),
  ("problems", "list_problems", "flag", "Problem reports"),
  ("deletions", "list_deletions", "trash", "Deletion requests"),
  ("activity", "list_actions", "time", "Activity log"),
  ("company", "edit_company", "briefcase", "Company"),
  ("settings", "edit_settings", "settings", "Settings"),
] %}

{% block head %}<script type="module" src="{{ url_for('web.static', filename='console.js') }}"></script>{% endblock %}

{% block body %}
<div class="console">
  <header class="sidebar">
    <div>
      <div class="brand row">
        {{ ui.logo(36) }}
        <div><strong>{{ g.admin.org.name }}</strong><p class="secondary small">Parapet console</p></div>
      </div>
      <button class="button plain menu-button" popovertarget="navigation">{{ ui.icon("menu") }}Menu</button>
      <nav class="navigation" id="navigation" aria-label="Console" popover>
        {% for name, view, icon, label in sections %}
        <a class="navigation-item" href="{{ url_for('web.console.%s.%s' % (name, view)) }}" {% if request.blueprint == "web.console." ~ name %}aria-current="page"{% endif %}>{{ ui.icon(icon) }}{{ label }}</a>
        {% endfor %}
        <a class="navigation-item" href="/">{{ ui.icon("forward") }}View the site</a>
        {% call forms.post(url_for("web.sign_in.sign_out", next="/console"), class=none) %}
          <div class="brand small"><strong>{{ g.admin.name }}</strong><p class="secondary">{{ g.admin.email }}</p></div>
          <button class="navigation-item">{{ ui.icon("sign-out") }}Sign out</button>
        {% endcall %}
      </nav>
    </div>
  </header>
  <main class="content stack">
    {% for name, view, icon, label in sections if request.blueprint == "web.console." ~ name and not request.endpoint.endswith(view) %}
    <a class="button plain back-link" href="{{ url_for('.' ~ view) }}" aria-label="Back to {{ label | lower }}">{{ ui.icon("back") }}{{ label }}</a>
    {% endfor %}
    <div class="page-header row spread">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block description %}{% endblock %}</p>
      </div>
      {% block action %}{% endblock %}
    </div>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
