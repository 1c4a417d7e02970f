<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="light dark" />
        <title>%WEB_TITLE%</title>
        <style>
            /* The page and link colours of designs/colors.ts, needed before any script has run. */
            :root {
                --page: #e1e6ea;
                --focus: #1b4aa6;
            }
            @media (prefers-color-scheme: dark) {
                :root {
                    --page: #14171a;
                    --focus: #a9c7f5;
                }
            }
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: var(--page);
                -webkit-font-smoothing: antialiased;
            }
            #root {
                display: flex;
            }
            body :focus-visible {
                outline: 3px solid var(--focus);
                outline-offset: 1px;
            }
            body :is(input, textarea, select):focus-visible {
                outline-offset: -2px;
            }
            body [tabindex='-1']:focus-visible {
                outline: none;
            }
        </style>
    </head>
    <body>
        <noscript>Mendbeat needs JavaScript. Please switch it on in your browser.</noscript>
        <div id="root"></div>
    </body>
</html>
