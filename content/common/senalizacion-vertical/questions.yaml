- id: condiciones-adversas-009
  section: Resumen
  text: Circula en motocicleta detrás de un turismo y encuentra esta señal. ¿Qué debe hacer?
  picture:
    name: sign-p-28
    alt: Señal triangular de borde rojo con un coche de cuya rueda salen despedidos pequeños fragmentos.
  options:
    - wrong: Moderar la velocidad y acercarse al turismo para resguardarse.
    - right: Moderar la velocidad y alejarse del turismo.
    - wrong: Mantener la velocidad y vigilar las rocas de la ladera.
  explanation: >-
    La señal avisa de proyección de gravilla, no de desprendimientos. La gravilla resta agarre y
    sale despedida de las ruedas del vehículo de delante, así que conviene alejarse de él. Moderar
    la velocidad es obligatorio cuando pueda proyectarse sobre otros usuarios.
  sources: [Señal P-28, RGC art. 46.1.g]

- id: prioridad-001
  section: Resumen
  text: Llega con su motocicleta a una intersección con esta señal. ¿Está obligado a detenerse?
  picture:
    name: sign-r-1
    alt: Señal triangular blanca con borde rojo y un vértice hacia abajo.
  options:
    - wrong: Sí, aunque no se acerque ningún vehículo.
    - right: Solo si es necesario para dejar pasar a otro vehículo.
    - wrong: Solo si el otro vehículo se acerca por la derecha.
  explanation: >-
    El ceda el paso obliga a dejar pasar a los vehículos de la otra vía, lleguen por la derecha o por la
    izquierda, y a detenerse cuando sea preciso para ello. La señal que exige parar aunque no venga
    nadie es el stop.
  sources: [RGC art. 56.5, Señal R-1]

- id: prioridad-003
  section: Resumen
  text: Circula por una calzada con esta señal. En el próximo cruce, ¿debe ceder el paso a un turismo que llega por otra calzada, a su derecha?
  picture:
    name: sign-r-3
    alt: Señal en forma de rombo amarillo con un ancho borde blanco.
  options:
    - right: No, la preferencia es de usted.
    - wrong: Sí, por aproximarse por su derecha.
    - wrong: Sí, salvo que el turismo vaya a girar.
  explanation: >-
    El rombo amarillo indica calzada con prioridad: quien circula por ella pasa en las intersecciones
    antes que los vehículos de las otras calzadas. La regla de la derecha se aplica cuando ninguna señal
    regula el cruce.
  sources: [RGC art. 56.4, Señal R-3]

- id: senales-016
  section: Resumen
  text: Circula por una calzada de sentido único y encuentra esta señal. ¿De qué le advierte?
  picture:
    name: sign-p-25
    alt: "Señal triangular con borde rojo y dos flechas negras: la izquierda hacia abajo y la derecha hacia arriba."
  options:
    - right: De un tramo próximo con circulación en los dos sentidos.
    - wrong: De un paso estrecho en el que debe ceder el paso.
    - wrong: De un lugar próximo donde puede cambiar de sentido.
  explanation: >-
    El triángulo con dos flechas negras avisa de que se acerca un tramo de doble sentido, donde pueden
    venir vehículos de frente. No regula la prioridad: la señal que obliga a ceder en un paso estrecho
    es redonda y tiene una flecha roja.
  sources: [Señal P-25, Señal R-5]

- id: senales-017
  section: Resumen
  text: Esta señal advierte de la proximidad de...
  picture:
    name: sign-p-14a
    alt: Señal triangular con borde rojo y un trazo negro que sube, se dobla a la derecha y vuelve a subir.
  options:
    - wrong: dos curvas peligrosas, ambas hacia la derecha.
    - right: varias curvas peligrosas, la primera hacia la derecha.
    - wrong: varias curvas, la primera hacia la izquierda.
  explanation: >-
    Anuncia una sucesión de curvas peligrosas próximas entre sí. El dibujo se lee de abajo arriba, en el
    sentido de la marcha, y su primer giro es a la derecha. No dice cuántas curvas hay.
  sources: [Señal P-14a]

- id: senales-019
  section: Resumen
  text: ¿De qué peligro avisa esta señal?
  picture:
    name: sign-p-16a
    alt: Señal triangular con borde rojo y una rampa negra, más alta a la izquierda, con una flecha blanca hacia su extremo derecho y el texto «10 %».
  options:
    - wrong: De una subida con un 10 % de pendiente.
    - wrong: De una curva con un 10 % de peralte.
    - right: De una bajada con un 10 % de pendiente.
  explanation: >-
    Es una bajada con fuerte pendiente, y la cifra expresa su inclinación. El dibujo actual añade una
    flecha que apunta cuesta abajo; en la señal de subida apunta cuesta arriba.
  sources: [Señal P-16a, Señal P-16b]

- id: senales-035
  section: Resumen
  text: En un cruce con esta señal, ¿está permitido cambiar el sentido de la marcha?
  picture:
    name: sign-r-303
    alt: Señal circular blanca con borde rojo y una flecha negra que dobla a la izquierda, tachada en rojo.
  options:
    - wrong: Sí, lo que prohíbe es girar a la izquierda.
    - wrong: Sí, si la motocicleta puede hacerlo en una maniobra.
    - right: No, ni tampoco girar a la izquierda.
  explanation: >-
    La prohibición de girar a la izquierda incluye la de cambiar de sentido, para todos los vehículos.
    No ocurre al revés: la señal con la flecha en forma de U prohíbe únicamente el cambio de sentido.
  sources: [Señal R-303, Señal R-304]

- id: velocidad-023
  section: Resumen
  text: Llega a un pueblo por una carretera convencional. Las normas de velocidad en poblado le obligan a partir...
  options:
    - wrong: de las primeras casas junto a la calzada.
    - wrong: del primer paso para peatones.
    - right: de la señal de entrada a poblado.
  explanation: >-
    La señal con el nombre de la población marca el punto desde el que rigen las normas de poblado,
    aunque todavía no haya casas ni pasos para peatones. Por eso hay que reducir antes y llegar a ella a
    la velocidad permitida.
  sources: [Señal S-500]
