{% import "macros/forms.html" as forms %}

<section class="card padded stack comments" id="comments">
  <h2>Comments</h2>
  {% for comment in comments %}
  <article class="comment" id="comment-{{ comment.record.id }}">
    <p><strong>{{ comment.author_name }}</strong> <time class="caption" datetime="{{ comment.record.createdAt }}">{{ comment.time }}</time></p>
    <p class="multiline">{{ comment.record.text }}</p>
  </article>
  {% else %}
  <p class="secondary small">No comments yet. Ask a question about this report.</p>
  {% endfor %}
  {% call forms.post(url_for("web.report_link.add_comment", report_id=document.record.id), class="stack tight") %}
    {{ comment_form.idempotency_key }}
    {{ forms.field(comment_form.text, rows=2, autofocus=comment_form.errors | length > 0, data_draft_key=user.id ~ " " ~ document.record.id) }}
    <p class="caption">{{ "Only your team will see it." if document.is_draft else "Everyone who can open this report will see it." }}</p>
    <button class="button">Send</button>
  {% endcall %}
</section>
