:root {
  --rose: #e94057;
  --deep-rose: #cc2941;
  --tint: #fff0f3;
  --hairline: #f0f0f0;
  --border: #e8e6ea;
  --text: #1f1f1f;
  --muted-text: #5b5b5b;
  --regular-font:
    NunitoSans-Regular, Vazirmatn-Regular, NotoSansBengali-Regular, NotoSansDevanagari-Regular,
    sans-serif;
  --bold-font:
    NunitoSans-ExtraBold, Vazirmatn-Bold, NotoSansBengali-Bold, NotoSansDevanagari-Bold, sans-serif;
}
