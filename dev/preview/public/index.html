<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fanous</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #phone {
        display: flex;
        position: relative;
        height: 100%;
        overflow: hidden;
      }
      #phone * {
        scrollbar-width: none;
      }
      #panel {
        display: none;
      }
      #building {
        margin: auto;
        padding: 24px;
        font:
          14px system-ui,
          sans-serif;
      }
      @media (min-width: 900px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 48px;
          background: #1c2321;
        }
        #phone {
          width: 390px;
          height: min(844px, 100% - 48px);
          border: 8px solid #060a07;
          border-radius: 36px;
          background: #f6faf4;
        }
        #panel {
          display: block;
          width: 360px;
          max-height: calc(100% - 48px);
          overflow: auto;
          color: #e8efe8;
          color-scheme: dark;
          font:
            13px/1.5 Sora-Regular,
            sans-serif;
        }
        #panel h1 {
          font: 20px Sora-SemiBold;
        }
        #panel h2 {
          margin: 20px 0 8px;
          color: #a3e635;
          font: 14px Sora-SemiBold;
        }
        #panel label {
          display: flex;
          align-items: center;
          justify-content: space-between;
          margin: 6px 0;
        }
        #panel input,
        #panel select {
          box-sizing: border-box;
          width: 200px;
          height: 28px;
          accent-color: #a3e635;
        }
      }
    </style>
  </head>
  <body>
    <main id="phone">
      <p id="building">
        Starting Fanous. The first build takes about a minute.
      </p>
    </main>
    <aside id="panel"></aside>
    <script src="/dev/preview/index.bundle?platform=web&lazy=false"></script>
  </body>
</html>
