{% extends "console/layout.html" %}
{% import "console/user_macros.html" as user_macros %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Users{% endblock %}
{% block description %}Only people you invite can sign in.{% endblock %}
{% block action %}
<div class="page-actions row">
  <a class="button" href="{{ url_for('.preview_import') }}">{{ ui.icon("upload") }}Import</a>
  <a class="button primary" href="{{ url_for('.invite_user') }}">{{ ui.icon("add") }}Invite user</a>
</div>
{% endblock %}

{% block content %}
{% call(user) lists.table(
  page, "Search name, e-mail or role", ["User", "Status", "Role"],
  empty=("people", "No users yet", "Invite your crew by e-mail."),
) %}
  <td>
    <div class="row">
      <span class="avatar" aria-hidden="true">{{ user.name | initials }}</span>
      {{ lists.summary(user.name, user.email, url_for(".edit_user", user_id=user.id)) }}
    </div>
  </td>
  <td>{{ user_macros.status_badge(user) }}</td>
  <td class="compact">{{ LABELS.role[user.role] }}</td>
{% endcall %}
{% endblock %}
