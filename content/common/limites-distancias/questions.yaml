- id: velocidad-004
  section: Resumen
  text: En una carretera de 90 km/h se aproxima a una intersección debidamente señalizada, con visibilidad prácticamente nula. ¿Qué velocidad máxima fija la norma para ese caso?
  options:
    - wrong: 30 km/h.
    - right: 50 km/h.
    - wrong: 40 km/h.
  explanation: >-
    En una intersección señalizada donde apenas hay visibilidad, el tope es de 50 km/h aunque la
    carretera permita más. Es un máximo: si las circunstancias lo exigen, hay que ir más despacio o
    detenerse. Los 30 km/h son el límite de las vías sin pavimentar.
  sources: [RGC art. 46.1.h, RGC art. 48.1.f]
