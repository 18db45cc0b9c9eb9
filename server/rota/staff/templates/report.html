{% extends "record.html" %}
{% import "macros.html" as macros with context %}
{% block record %}{{ macros.render_properties(model) }}{% endblock %}
{% block actions %}
{% if model.mentor %}
<section class="panel stack">
  <h2>The mentor</h2>
  <p class="muted">You can suspend the mentor on their page. They are not told who made the report.</p>
  <div><a class="btn" href="{{ url_for('admin:details', identity='mentor', pk=model.mentor_id) }}">Open the mentor's page</a></div>
</section>
{% endif %}
{% if not model.resolved_at %}
<section class="panel stack">
  <h2>Decision</h2>
  <p class="muted">
    Resolving closes the report and changes nothing else.
    {% if model.kind == "review" and not model.review_id %}The review has already been deleted.{% endif %}
  </p>
  <div class="button-row">
    {{ macros.render_action("resolve_report", "Resolve", "btn-primary") }}
    {% if model.review_id %}
    {{ macros.render_confirmed_action("remove_review", "Remove review", "Remove this review?", "Yes, remove") }}
    {% endif %}
  </div>
</section>
{% endif %}
{% endblock %}
