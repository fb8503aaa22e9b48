<!doctype html>
<html lang="en">
  <body
    style="
      margin: 0;
      padding: 24px;
      background: #e8ebf7;
      color: #111;
      font-family: Roboto, Arial, sans-serif;
    "
  >
    <div
      style="
        max-width: 480px;
        margin: auto;
        padding: 24px;
        border-radius: 14px;
        background: #f7f8fd;
      "
    >
      <h1 style="margin: 0; font-size: 22px">{{subject}}</h1>
      <p style="font-size: 16px">{{lead}}</p>
      {{#link}}
      <p>
        <a
          href="{{link}}"
          style="
            display: inline-block;
            padding: 14px 24px;
            border-radius: 10px;
            background: #de1a1a;
            color: #fff;
            text-decoration: none;
          "
          >{{action}}</a
        >
      </p>
      {{/link}} {{#code}}
      <p>
        Or type this code in the app:
        <strong style="font-size: 22px; letter-spacing: 3px">{{code}}</strong>
      </p>
      {{/code}} {{#footnote}}
      <p style="color: #4a5568">{{footnote}}</p>
      {{/footnote}}
    </div>
  </body>
</html>
