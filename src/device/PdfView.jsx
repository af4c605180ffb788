import { WebView } from "react-native-webview";

// WebView opens any URL outside its allowlist in Safari, so all are allowed and then filtered below.
const ALL_ORIGINS = ["*"];

// Shows the local PDF at `uri`, with the system's paging and pinch zoom. Links in it are not followed.
export function PdfView({ uri, label }) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("file:")}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      incognito
    />
  );
}
