// What letters and reports share: inks, type and the PDF/A metadata.

#let ink = rgb("#23282B")
#let muted = rgb("#595F61")
#let hairline = 0.4pt + rgb("#D5D8DA")
#let panel = rgb("#F7F5F0")

#let to-date(day) = {
  let (year, month, day) = day.split("-").map(int)
  datetime(year: year, month: month, day: day)
}

// Without `fallback: false` Typst would borrow fonts from the host.
#let base(title: "", author: (), date: none, lang: "de", body) = {
  set document(title: title, author: author, date: to-date(date))
  set text(
    font: ("Noto Sans", "Noto Sans Arabic", "DejaVu Sans"),
    fallback: false,
    ligatures: false,
    size: 9.5pt,
    fill: ink,
    lang: lang,
  )
  set par(leading: 0.62em, spacing: 1.3em)
  // Marks where a long word may break. Left in, it would spoil copying text out of the PDF.
  show "\u{200B}": box()
  body
}

#let bold = text.with(weight: "bold")
#let caption = text.with(size: 8pt, fill: muted)

// `pattern` reads like "Seite {page} von {pages}".
#let page-number(pattern) = context {
  pattern.replace("{page}", str(here().page())).replace("{pages}", str(counter(page).final().at(0)))
}
