{% extends "console/layout.html" %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}

{% block title %}Deletion requests{% endblock %}
{% block description %}Personal data is erased at once. The person's reports stay, under “Former user”.{% endblock %}

{% block content %}
{% call(deletion) lists.table(
  page, "Search role or source", ["Account", "Status", "Requested", "When"],
  empty=("trash", "No deletion requests", "Users can delete their account in the app, or at %s/delete-account." % config.PUBLIC_URL),
) %}
  <td>{{ lists.summary(deletion.user.display_name, LABELS.role[deletion.user.role]) }}</td>
  <td>{{ ui.badge("Erased", "success") }}</td>
  <td>{{ source_labels[deletion.source] }}</td>
  <td>{{ lists.timestamp(deletion.created_at) }}</td>
{% endcall %}
{% endblock %}
