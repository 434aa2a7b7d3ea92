title: Restricción de paso
order: 4
signs:
  - code: R-200
    name: Prohibición de pasar sin detenerse
    meaning: "Tienes que detenerte aquí por el puesto que diga la señal: aduana, policía, peaje u otro. No sigas hasta haber
      cumplido lo que se te pide."
    look: Círculo blanco de borde rojo con una raya negra horizontal.
    nicknames: [aduana, control de policía, peaje]
    answer: Prohibido pasar sin detenerse ante un puesto de control.
    like: [R-101, R-204]
  - code: R-201
    name: Limitación de masa
    meaning: No pueden pasar los vehículos que, con su carga, pesen más toneladas de las indicadas. Cuenta lo que pesan en
      ese momento, no su masa máxima autorizada.
    look: Círculo blanco de borde rojo con el texto 5,5 t.
    nicknames: [peso máximo, toneladas]
    answer: Prohibido el paso a vehículos que, con su carga, pesen más de lo indicado.
    like: [R-202, R-107]
  - code: R-202
    name: Limitación de masa por eje
    meaning: No pueden pasar los vehículos que apoyen sobre alguno de sus ejes más masa de la indicada.
    look: Círculo blanco de borde rojo con el texto 2,4 t y una flecha sobre dos ruedas unidas.
    nicknames: [peso por eje]
    answer: Prohibido el paso a vehículos que carguen más de lo indicado sobre un eje.
    like: [R-201, R-204]
  - code: R-203
    name: Limitación de longitud
    meaning: No pueden pasar los vehículos, solos o con remolque, más largos de lo indicado, contando la carga. Aunque el
      dibujo sea un camión, vale para todos.
    look: Círculo blanco de borde rojo con un camión y, debajo, 10 m entre dos flechas.
    nicknames: [largo máximo]
    answer: Prohibido el paso a vehículos más largos de lo indicado.
    like: [R-204, R-300]
  - code: R-204
    name: Limitación de anchura
    meaning: No pueden pasar los vehículos más anchos de lo indicado, contando la carga.
    look: Círculo blanco de borde rojo con 2 m entre dos picos, uno a cada lado.
    nicknames: [ancho máximo]
    answer: Prohibido el paso a vehículos más anchos de lo indicado.
    like: [R-205, R-203]
  - code: R-205
    name: Limitación de altura
    meaning: No pueden pasar los vehículos más altos de lo indicado, contando la carga.
    look: Círculo blanco de borde rojo con 4,2 m entre dos picos, uno arriba y otro abajo.
    nicknames: [altura máxima, gálibo]
    answer: Prohibido el paso a vehículos más altos de lo indicado.
    like: [R-204, R-203]
