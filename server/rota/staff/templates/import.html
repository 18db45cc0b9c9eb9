{% extends "record.html" %}
{% import "macros.html" as macros with context %}
{% set is_unfinished = model.status in ("queued", "running") %}
{% block head_tail %}{% if is_unfinished %}<meta http-equiv="refresh" content="2">{% endif %}{% endblock %}
{% block record %}{{ macros.render_properties(model) }}{% endblock %}
{% block actions %}
<section class="panel stack">
  {% if is_unfinished %}
  <h2>{{ "Checking the files…" if model.is_dry_run else "Importing…" }}</h2>
  <progress aria-label="Import in progress"></progress>
  <p class="muted">This page updates by itself. The work continues if you leave.</p>
  {% elif model.status == "ready_to_apply" %}
  <h2>Nothing has changed yet</h2>
  <p class="muted">The files have no errors. Read the report, then apply them.</p>
  <div class="button-row">
    {{ macros.render_action("apply_import", "Apply", "btn-primary") }}
    {{ macros.render_action("discard_import", "Discard") }}
  </div>
  {% elif model.status == "needs_confirmation" %}
  <h2>Is the list complete?</h2>
  <p class="muted">These files omit over 10% of the programmes of one type, and students would no longer see those. Nothing has changed yet.</p>
  <div class="button-row">
    {{ macros.render_action("confirm_deactivation", "Deactivate and import", "btn-danger") }}
    {{ macros.render_action("discard_import", "Discard") }}
  </div>
  {% elif model.status == "imported" %}
  <h2>The catalogue is updated</h2>
  <p class="muted">A new programme is matched with students only once it has a study field.</p>
  <div><a class="btn" href="{{ url_for('admin:list', identity='programme').include_query_params(tab='Without a study field') }}">Assign study fields</a></div>
  {% else %}
  <h2>These files were not imported</h2>
  <p class="muted">{{ "Correct what the report names, then upload them again." if model.status == "failed" else "To use them, upload them again." }}</p>
  <div><a class="btn btn-primary" href="{{ url_for('admin:create', identity=model_view.identity) }}">Upload files</a></div>
  {% endif %}
</section>
{% endblock %}
{% block content %}
{{ super() }}
{% if model.report %}
<section class="panel stack">
  <h2>Report</h2>
  {% if model.attempt_count > 1 %}
  <p class="muted">The import was interrupted and ran again. The report covers the last run only.</p>
  {% endif %}
  <pre>{{ model.report }}</pre>
</section>
{% endif %}
{% endblock %}
