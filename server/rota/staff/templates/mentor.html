{% extends "record.html" %}
{% import "macros.html" as macros with context %}
{% block record %}{{ macros.render_properties(model) }}{% endblock %}
{% block actions %}
{% if model.status == "pending" %}
<section class="panel stack">
  <h2>Is the applicant enrolled?</h2>
  <p class="muted">Mentors talk to minors, so compare the proof with the programme and read the bio. The proof is deleted when you decide.</p>
  <div class="button-row">
    <a class="btn" href="{{ macros.build_action_url('download_proof') }}">Download proof</a>
    {{ macros.render_action("approve_application", "Approve", "btn-primary") }}
  </div>
</section>
<form class="panel stack" method="post" action="{{ macros.build_action_url('reject_application') }}">
  <h2>If not, explain in {{ "Greek" if model.user.language == "el" else "English" }}</h2>
  {{ macros.render_fields(form) }}
  <div><button class="btn btn-danger">Reject</button></div>
</form>
{% elif model.status == "approved" %}
<section class="panel stack">
  <h2>Suspension</h2>
  <p class="muted">A suspended mentor loses their slots. Their booked calls are cancelled, and each student can book again.</p>
  {{ macros.render_confirmed_action("suspend_mentor", "Suspend mentor", "Suspend this mentor?", "Yes, suspend") }}
</section>
{% endif %}
{% endblock %}
