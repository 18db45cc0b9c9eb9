{% extends "record.html" %}
{% import "macros.html" as macros with context %}
{% block record %}{{ macros.render_model_form("Upload") }}{% endblock %}
{% block actions %}
<section class="panel stack">
  <h2>How it works</h2>
  <p class="muted">Each file is recognized by its header. If one has an error, nothing is imported and the report names the file and row.</p>
  <p class="muted">A full list of programmes deactivates those that it omits. Above 10%, you are asked to confirm first.</p>
</section>
{% endblock %}
