<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 24px; background: #f6f4ee; font-family: sans-serif">
    <div style="max-width: 480px; margin: auto; background: white; border-radius: 20px; overflow: hidden">
      <div style="padding: 20px 24px; background: #0a2a43; color: #efd49a; font-size: 24px; font-weight: 800">
        {{ "Ρότα" if language == "el" else "Rota" }}
      </div>
      <div style="padding: 8px 24px; color: #12222e; font-size: 16px; line-height: 1.5">
        {% for paragraph in paragraphs %}
        {% if paragraph == highlight %}
        <p style="font-size: 32px; font-weight: 800">{{ paragraph }}</p>
        {% else %}
        <p>{{ paragraph }}</p>
        {% endif %}
        {% endfor %}
      </div>
    </div>
  </body>
</html>
