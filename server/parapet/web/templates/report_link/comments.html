{% import "macros/forms.html" as forms %}
{% import "macros/ui.html" as ui %}

<section class="card padded stack comments" id="comments">
  <h2>Comments</h2>
  {% for comment in comments %}
  <article class="comment{{ " internal" if comment.record.isInternal }}" id="comment-{{ comment.record.id }}">
    <p><strong>{{ comment.author_name }}</strong> <time class="caption" datetime="{{ comment.record.createdAt }}">{{ comment.time }}</time> {% if comment.record.isInternal %}{{ ui.badge("Internal", "warning") }}{% endif %}</p>
    <p class="multiline">{{ comment.record.text }}</p>
  </article>
  {% else %}
  <p class="secondary small">No comments yet. Ask a question about this report.</p>
  {% endfor %}
  {% call forms.post(url_for("web.report_link.add_comment", report_id=document.record.id), class="stack tight") %}
    {{ comment_form.idempotency_key }}
    {{ forms.field(comment_form.text, rows=2, autocomplete="off", autofocus=comment_form.errors | length > 0, data_draft_key=user.id ~ " " ~ document.record.id) }}
    {% if readers.is_staff %}
    {% call(index) forms.choices(comment_form.audience) %}{{ readers.audience_notes[index] }}{% endcall %}
    {% else %}
    <p class="caption">Everyone who can open this report will see it.</p>
    {% endif %}
    <button class="button">Send</button>
  {% endcall %}
</section>
