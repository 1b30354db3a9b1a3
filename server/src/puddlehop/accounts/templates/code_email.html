<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Puddlehop code</title>
  </head>
  {# Mail clients support only tables and inline styles. #}
  <body style="margin: 0; background: #fff9f5">
    <table
      role="presentation"
      width="100%"
      style="background: #fff9f5; font-family: Inter, -apple-system, Roboto, Arial, sans-serif"
    >
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" style="max-width: 440px; text-align: center">
            <tr>
              <td style="padding-bottom: 20px; color: #4f46e5; font-size: 26px; font-weight: 700">
                Puddlehop
              </td>
            </tr>
            <tr>
              <td
                style="padding: 32px 24px; background: #fff; border: 1px solid #ede7e2; border-radius: 24px"
              >
                <h1 style="margin: 0; color: #1c1917; font-size: 22px">Here’s your code</h1>
                <p style="margin: 8px 0 24px; color: #57534e; font-size: 16px; line-height: 24px">
                  Enter it in the app to sign in.
                </p>
                <p
                  style="margin: 0; padding: 20px 0 20px 8px; background: #eef2ff; border-radius: 16px; color: #4f46e5; font-size: 36px; font-weight: 700; letter-spacing: 8px"
                >
                  {{ code }}
                </p>
                <p style="margin: 24px 0 0; color: #57534e; font-size: 14px; line-height: 20px">
                  It works once, for the next {{ lifetime_minutes }} minutes.
                </p>
              </td>
            </tr>
            <tr>
              <td style="padding: 20px 24px 0; color: #78716c; font-size: 13px; line-height: 20px">
                If you didn’t ask for a code, you can ignore this email. Nobody can sign in without
                it.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
