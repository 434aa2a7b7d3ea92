title: Otras prohibiciones o restricciones
order: 5
signs:
  - code: R-300
    name: Separación mínima
    meaning: Deja al menos esa distancia con el vehículo de delante, salvo cuando vayas a adelantar. Sin cifra, te recuerda
      que guardes la distancia de seguridad.
    look: Círculo blanco de borde rojo con dos coches, uno tras otro, y el texto 70 m.
    nicknames: [distancia de seguridad]
    answer: Separación mínima con el vehículo de delante.
    like: [R-203, S-991f]
  - code: R-301
    name: Velocidad máxima
    meaning: No superes esa velocidad, en km/h, desde la señal hasta otra que la cambie o le ponga fin, o hasta que salgas
      de un cruce con una vía con prioridad si la tuya no la tiene. Si comparte poste o panel con una señal de peligro,
      el límite acaba con el peligro.
    look: Círculo blanco de borde rojo con un número negro, el 50.
    nicknames: [límite de velocidad]
    answer: Velocidad máxima permitida.
    like: [R-411, S-7]
  - code: R-302
    name: Giro a la derecha prohibido
    meaning: No puedes girar a la derecha.
    look: Círculo blanco de borde rojo con una flecha negra doblada a la derecha y tachada.
    answer: Prohibido girar a la derecha.
    like: [R-303, R-304]
  - code: R-303
    name: Giro a la izquierda prohibido
    meaning: No puedes girar a la izquierda, y tampoco cambiar de sentido.
    look: Círculo blanco de borde rojo con una flecha negra doblada a la izquierda y tachada.
    answer: Prohibido girar a la izquierda y cambiar de sentido.
    like: [R-304, R-302]
  - code: R-304
    name: Cambio de sentido prohibido
    meaning: No puedes dar la vuelta para seguir en sentido contrario. Esta señal no prohíbe girar a la izquierda.
    look: Círculo blanco de borde rojo con una flecha negra en forma de U, tachada.
    nicknames: [prohibido dar la vuelta, media vuelta prohibida]
    answer: Prohibido cambiar de sentido, aunque se puede girar a la izquierda.
    like: [R-303, R-302]
  - code: R-305
    name: Adelantamiento prohibido
    meaning: No puedes adelantar a vehículos de motor si para ello invades el sentido contrario, tampoco en moto. Vale hasta
      la señal de fin de esta prohibición o la de fin de prohibiciones.
    look: Círculo blanco de borde rojo con dos coches juntos, uno rojo y otro negro.
    nicknames: [prohibido adelantar]
    answer: Adelantamiento prohibido.
    like: [R-502, R-5]
  - code: R-306
    name: Adelantamiento prohibido para camiones
    meaning: Los camiones de más de 3.500 kg de masa máxima autorizada no pueden adelantar a vehículos de motor, ni siquiera
      sin invadir el sentido contrario. Vale hasta la señal de fin de esta prohibición o la de fin de prohibiciones.
    look: Círculo blanco de borde rojo con un camión rojo junto a un coche negro.
    answer: Adelantamiento prohibido para camiones.
    like: [R-503, R-106]
  - code: R-307
    name: Parada y estacionamiento prohibido
    meaning: No puedes parar ni estacionar en este lado de la calzada. Si no se indica otra cosa, vale desde la señal hasta
      el próximo cruce.
    look: Círculo azul de borde rojo con una equis o aspa roja.
    nicknames: [prohibido parar]
    answer: Prohibido parar y estacionar.
    like: [R-308, R-100]
  - code: R-307a
    name: Parada y estacionamiento prohibido hacia ambos lados de la señal
    meaning: No puedes parar ni estacionar en este lado de la calzada, ni antes ni después de la señal. Vale, hacia cada
      lado, hasta el cruce más cercano o la señal que cierra el tramo.
    look: Círculo azul de borde rojo con una equis roja y dos flechas blancas, una hacia cada lado.
    answer: Prohibido parar y estacionar, antes y después de la señal.
    like: [R-308f, R-308g]
  - code: R-307c
    name: Parada y estacionamiento prohibido hacia el lado de la señal indicado por la flecha
    meaning: No puedes parar ni estacionar en este lado de la calzada, desde la señal y hacia donde apunta la flecha. Vale
      hasta el cruce más cercano o la señal con la flecha contraria.
    look: Círculo azul de borde rojo con una equis roja y una flecha blanca.
    answer: Prohibido parar y estacionar, solo hacia un lado de la señal.
    like: [R-307a, R-308g]
  - code: R-308
    name: Estacionamiento prohibido
    meaning: No puedes estacionar en este lado de la calzada, pero sí parar. Si no se indica otra cosa, vale desde la señal
      hasta el próximo cruce.
    look: Círculo azul de borde rojo con una sola raya roja en diagonal.
    nicknames: [prohibido aparcar, círculo azul con raya roja]
    answer: Prohibido estacionar, aunque se puede parar.
    like: [R-307, R-309]
  - code: R-308c
    name: Estacionamiento prohibido la primera quincena
    meaning: No puedes estacionar en este lado de la calzada desde las 9:00 del día 1 hasta las 9:00 del día 16, pero sí
      parar. Si no se indica otra cosa, vale desde la señal hasta el próximo cruce.
    look: Círculo azul de borde rojo con una raya roja en diagonal y los números 1-15.
    answer: Prohibido estacionar la primera quincena del mes.
    like: [R-308d, R-307]
  - code: R-308d
    name: Estacionamiento prohibido la segunda quincena
    meaning: No puedes estacionar en este lado de la calzada desde las 9:00 del día 16 hasta las 9:00 del día 1, pero sí
      parar. Si no se indica otra cosa, vale desde la señal hasta el próximo cruce.
    look: Círculo azul de borde rojo con una raya roja en diagonal y los números 16-31.
    answer: Prohibido estacionar la segunda quincena del mes.
    like: [R-308c, R-307]
  - code: R-308e
    name: Estacionamiento prohibido en vado
    meaning: No puedes estacionar delante del vado, que es el paso por el que entran y salen los vehículos de un garaje o
      una finca.
    look: Placa blanca con un círculo azul y rojo tachado y la palabra VADO.
    nicknames: [vado, garaje]
    answer: Prohibido estacionar ante una entrada de vehículos.
    like: [R-309, R-307]
  - code: R-308f
    name: Estacionamiento prohibido hacia ambos lados de la señal
    meaning: No puedes estacionar en este lado de la calzada, ni antes ni después de la señal, hasta el cruce más cercano o
      la señal que cierra el tramo. Sí puedes parar.
    look: Círculo azul de borde rojo con una raya roja en diagonal y dos flechas blancas opuestas.
    answer: Prohibido estacionar antes y después de la señal, aunque se puede parar.
    like: [R-307a, R-308g]
  - code: R-308g
    name: Estacionamiento prohibido hacia el lado de la señal indicado por la flecha
    meaning: No puedes estacionar en este lado de la calzada hacia donde apunta la flecha, hasta el cruce más cercano o la
      señal con la flecha contraria. Sí puedes parar.
    look: Círculo azul de borde rojo con una raya roja en diagonal y una flecha blanca.
    answer: Prohibido estacionar solo hacia un lado de la señal, aunque se puede parar.
    like: [R-307c, R-307a]
  - code: R-309
    name: Zona de estacionamiento limitado
    meaning: En esta zona solo puedes estacionar un tiempo limitado, y debes dejar indicada la hora a la que empiezas. La
      señal o un panel pueden decir el tiempo máximo, el horario y si hay que pagar.
    look: Placa cuadrada blanca con un círculo azul y rojo tachado, sin letras.
    nicknames: [zona azul, ORA]
    answer: Zona en la que se puede estacionar un tiempo limitado.
    like: [R-504, R-307]
  - code: R-310
    name: Advertencias acústicas prohibidas
    meaning: Te recuerda que no puedes tocar el claxon, salvo para evitar un accidente.
    look: Círculo blanco de borde rojo con una trompeta o bocina tachada.
    nicknames: [prohibido pitar]
    answer: Prohibido el claxon, salvo para evitar un accidente.
    like: [S-23, R-120]
