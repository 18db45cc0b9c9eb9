{% extends "record.html" %}
{% import "macros.html" as macros with context %}
{% block record %}{{ macros.render_model_form() }}{% endblock %}
{% block actions %}
{% if obj %}
<section class="panel stack">
  <h2>No longer applies?</h2>
  <p class="muted">Deleting takes it out of every calendar and stops its reminders.</p>
  {% if obj.external_id %}
  <p class="muted">It was imported as {{ obj.external_id }}. Importing that row again replaces any change made here.</p>
  {% endif %}
  {{ macros.render_confirmed_action("delete_deadline", "Delete deadline", "Delete this deadline?", "Yes, delete") }}
</section>
{% endif %}
{% endblock %}
