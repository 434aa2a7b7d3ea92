- id: mecanica-063
  section: Resumen
  text: Un neumático con buen dibujo tiene una ampolla en el flanco. ¿Es obligatorio sustituirlo para seguir circulando?
  options:
    - wrong: No, basta con bajarle un poco la presión.
    - right: Sí, aunque todavía no haya empezado a perder aire.
    - wrong: No, salvo que sea el delantero.
  explanation: >-
    Una ampolla revela que la estructura está dañada y que el neumático puede reventar. Ninguna de las
    ruedas puede presentar ampollas, deformaciones anormales, roturas, grietas ni cables al descubierto,
    por bueno que sea su dibujo.
  sources: [RGVeh anexo VII.4]
