{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms %}
{% import "macros/lists.html" as lists %}
{% import "macros/ui.html" as ui %}
{% set badges = {
  "skip": ("Skip", "warning"),
  "update": ("Update", "info"),
  "create": ("Create", "success"),
  "unchanged": ("No change", "neutral"),
} %}

{% block title %}Check the import{% endblock %}
{% block description %}Nothing is saved or sent until you confirm.{% endblock %}

{% block content %}
{% set counts = plan.count_actions() %}
{% set stored_count = counts["create"] + counts["update"] %}
{% call forms.post(url_for(".confirm_import"), class="card padded stack") %}
  <input type="hidden" name="preview" value="{{ payload }}">
  <dl class="totals">
    {% for action in ["create", "update", "skip", "unchanged"] %}
    <div><dt class="secondary small">{{ badges[action][0] }}</dt><dd>{{ "{:,}".format(counts[action]) }}</dd></div>
    {% endfor %}
  </dl>
  {% if ignored_headings %}{{ ui.banner("These columns aren't imported: %s." % ignored_headings | join(", "), "info") }}{% endif %}
  {% if counts["skip"] %}<p class="secondary">You can correct the skipped rows and import the whole file again. That makes no duplicates.</p>{% endif %}
  <div class="row wrap">
    {% if stored_count %}<button class="button primary">Import {{ stored_count | count_of(import_type.noun) }}</button>{% endif %}
    <a class="button {{ 'plain' if stored_count }}" href="{{ url_for('.preview_import') }}">Choose another file</a>
  </div>
{% endcall %}
<section class="card list">
  <table>
    <thead><tr><th scope="col">{{ import_type.noun | capitalize }}</th><th scope="col">Result</th><th scope="col" class="numeric">Row</th></tr></thead>
    <tbody>
      {% for row in plan.get_rows(*badges) %}
      <tr><td>{{ lists.summary(row.title | truncate(130), row.reason) }}</td><td>{{ ui.badge(*badges[row.action]) }}</td><td class="numeric secondary">Row {{ row.number }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endblock %}
