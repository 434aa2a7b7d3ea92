title: Otras prohibiciones o restricciones
order: 5
signs:
  - code: R-300
    name: Separación mínima
    meaning: Deja al menos esa distancia con el vehículo de delante, salvo cuando vayas a adelantar. Sin cifra, te
      recuerda que guardes la distancia de seguridad.
  - code: R-301
    name: Velocidad máxima
    meaning: No superes esa velocidad, en km/h, desde la señal hasta otra que la cambie o le ponga fin, o hasta que salgas
      de un cruce con una vía con prioridad si la tuya no la tiene. Si comparte poste o panel con una señal de
      peligro, el límite acaba con el peligro.
  - code: R-302
    name: Giro a la derecha prohibido
    meaning: No puedes girar a la derecha.
  - code: R-303
    name: Giro a la izquierda prohibido
    meaning: No puedes girar a la izquierda, y tampoco cambiar de sentido.
  - code: R-304
    name: Cambio de sentido prohibido
    meaning: No puedes dar la vuelta para seguir en sentido contrario. Esta señal no prohíbe girar a la izquierda.
  - code: R-305
    name: Adelantamiento prohibido
    meaning: No puedes adelantar a vehículos de motor si para ello invades el sentido contrario, tampoco en moto. Vale
      hasta la señal de fin de esta prohibición o la de fin de prohibiciones.
  - code: R-306
    name: Adelantamiento prohibido para camiones
    meaning: Los camiones de más de 3.500 kg de masa máxima autorizada no pueden adelantar a vehículos de motor, ni
      siquiera sin invadir el sentido contrario. Vale hasta la señal de fin de esta prohibición o la de fin de prohibiciones.
  - code: R-307
    name: Parada y estacionamiento prohibido
    meaning: No puedes parar ni estacionar en este lado de la calzada. Si no se indica otra cosa, vale desde la señal
      hasta el próximo cruce.
  - code: R-307a
    name: Parada y estacionamiento prohibido hacia ambos lados de la señal
    meaning: No puedes parar ni estacionar en este lado de la calzada, ni antes ni después de la señal. Vale, hacia cada
      lado, hasta el cruce más cercano o la señal que cierra el tramo.
  - code: R-307c
    name: Parada y estacionamiento prohibido hacia el lado de la señal indicado por la flecha
    meaning: No puedes parar ni estacionar en este lado de la calzada, desde la señal y hacia donde apunta la flecha. Vale
      hasta el cruce más cercano o la señal con la flecha contraria.
  - code: R-308
    name: Estacionamiento prohibido
    meaning: No puedes estacionar en este lado de la calzada, pero sí parar. Si no se indica otra cosa, vale desde la
      señal hasta el próximo cruce.
  - code: R-308c
    name: Estacionamiento prohibido la primera quincena
    meaning: No puedes estacionar en este lado de la calzada desde las 9:00 del día 1 hasta las 9:00 del día 16, pero sí parar. Si no se indica otra cosa, vale desde la señal hasta el próximo cruce.
  - code: R-308d
    name: Estacionamiento prohibido la segunda quincena
    meaning: No puedes estacionar en este lado de la calzada desde las 9:00 del día 16 hasta las 9:00 del día 1, pero sí parar. Si no se indica otra cosa, vale desde la señal hasta el próximo cruce.
  - code: R-308e
    name: Estacionamiento prohibido en vado
    meaning: No puedes estacionar delante del vado, que es el paso por el que entran y salen los vehículos de un garaje o
      una finca.
  - code: R-308f
    name: Estacionamiento prohibido hacia ambos lados de la señal
    meaning: No puedes estacionar en este lado de la calzada, ni antes ni después de la señal, hasta el cruce más cercano
      o la señal que cierra el tramo. Sí puedes parar.
  - code: R-308g
    name: Estacionamiento prohibido hacia el lado de la señal indicado por la flecha
    meaning: No puedes estacionar en este lado de la calzada hacia donde apunta la flecha, hasta el cruce más cercano o la
      señal con la flecha contraria. Sí puedes parar.
  - code: R-309
    name: Zona de estacionamiento limitado
    meaning: En esta zona solo puedes estacionar un tiempo limitado, y debes dejar indicada la hora a la que empiezas. La
      señal o un panel pueden decir el tiempo máximo, el horario y si hay que pagar.
  - code: R-310
    name: Advertencias acústicas prohibidas
    meaning: Te recuerda que no puedes tocar el claxon, salvo para evitar un accidente.
