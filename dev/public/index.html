<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Stepdial</title>
        <link rel="icon" href="data:," />
        <style>
            html {
                height: 100%;
                background: #404040;
            }
            /* The transform makes the body the containing block of fixed elements, such as sheets. */
            body {
                height: 100%;
                max-width: 430px;
                margin: 0 auto;
                overflow: hidden;
                transform: translateZ(0);
            }
            #root {
                display: flex;
                height: 100%;
            }
            /*
             * A covered native screen keeps its layout. Under `display: none`, a list measures
             * every row as 0 high and mounts them all.
             */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
            /* A native multi-line field grows with its text. */
            textarea {
                field-sizing: content;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
