title: Restricción de paso
order: 4
signs:
  - code: R-200
    name: Prohibición de pasar sin detenerse
    meaning: "Tienes que detenerte aquí por el puesto que diga la señal: aduana, policía, peaje u otro. No sigas hasta
      haber cumplido lo que se te pide."
  - code: R-201
    name: Limitación de masa
    meaning: No pueden pasar los vehículos que, con su carga, pesen más toneladas de las indicadas. Cuenta lo que pesan en
      ese momento, no su masa máxima autorizada.
  - code: R-202
    name: Limitación de masa por eje
    meaning: No pueden pasar los vehículos que apoyen sobre alguno de sus ejes más masa de la indicada.
  - code: R-203
    name: Limitación de longitud
    meaning: No pueden pasar los vehículos, solos o con remolque, más largos de lo indicado, contando la carga. Aunque el
      dibujo sea un camión, vale para todos.
  - code: R-204
    name: Limitación de anchura
    meaning: No pueden pasar los vehículos más anchos de lo indicado, contando la carga.
  - code: R-205
    name: Limitación de altura
    meaning: No pueden pasar los vehículos más altos de lo indicado, contando la carga.
