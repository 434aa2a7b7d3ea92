- id: accidentes-014
  section: Resumen
  text: ¿Cuál de las motocicletas de la imagen es más fácil de ver para el conductor del camión?
  picture:
    name: road-lorry-blind-spots
    alt: Un camión por el carril central de tres. La moto 1 va pegada a su parte trasera; la 2, a la derecha de la cabina; la 3, bastante más atrás, por el carril izquierdo.
  options:
    - wrong: La número 1.
    - wrong: La número 2.
    - right: La número 3.
  explanation: >-
    La moto que va retrasada por el carril izquierdo aparece en el retrovisor de ese lado. Ir cerca no
    significa ser visto: justo detrás de la caja y a la derecha de la cabina están dos de los mayores
    ángulos muertos de un camión.
